<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M20,4 L13,20 L11,13 L4,11 Z"
    android:strokeColor="#FFFFFF"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
