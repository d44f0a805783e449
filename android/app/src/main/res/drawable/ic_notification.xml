<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M5,24a19,19 0,1 0,38 0a19,19 0,1 0,-38 0z"
        android:strokeWidth="5"
        android:strokeColor="#FFFFFF" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M19.5,22a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0z" />
</vector>
