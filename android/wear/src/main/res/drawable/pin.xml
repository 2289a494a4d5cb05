<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,21.5 L6.2,14.7 A7.5,7.5 0 1 1 17.8,14.7 Z M9.5,10 A2.5,2.5 0 1 0 14.5,10 A2.5,2.5 0 1 0 9.5,10 Z"
    android:strokeColor="#FFFFFF"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
