<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,3 L14.8,9 L21.3,9.8 L16.5,14.3 L17.8,20.7 L12,17.5 L6.2,20.7 L7.5,14.3 L2.7,9.8 L9.2,9 Z"
    android:fillColor="#FFFFFF"
    android:strokeColor="#FFFFFF"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
