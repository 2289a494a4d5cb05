<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,20 L4.6,12.6 A4.8,4.8 0 1 1 12,6.6 A4.8,4.8 0 1 1 19.4,12.6 Z"
    android:fillColor="#FFFFFF"
    android:strokeColor="#FFFFFF"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
