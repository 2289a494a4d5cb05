<resources>
  <style name="Theme.Starting" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@android:color/black</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splash</item>
    <item name="postSplashScreenTheme">@android:style/Theme.DeviceDefault</item>
  </style>
</resources>
