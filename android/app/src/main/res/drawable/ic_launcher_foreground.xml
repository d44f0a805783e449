<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M35,54a19,19 0,1 0,38 0a19,19 0,1 0,-38 0z"
        android:strokeWidth="5"
        android:strokeColor="#000000" />
    <path
        android:fillColor="#000000"
        android:pathData="M49.5,52a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0z" />
</vector>
