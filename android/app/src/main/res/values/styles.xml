<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/page</item>
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/accent</item>
  </style>

  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash</item>
    <!-- From Android 12 the system draws the launcher icon on this colour instead. -->
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
  </style>
</resources>
