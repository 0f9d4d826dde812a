<!-- Android draws only the alpha channel. JavaScript refers to this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M24,2 H30 V12 A6,6 0 0 0 36,18 H46 V24 A22,22 0 1 1 24,2 Z M20,24 A4,4 0 0 1 28,24 A4,4 0 0 1 20,24 Z M24,11.7 A12.3,12.3 0 1 0 36.3,24 A1.3,1.3 0 0 0 33.7,24 A9.7,9.7 0 1 1 24,14.3 A1.3,1.3 0 0 0 24,11.7 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M32,2 L46,16 H36 A4,4 0 0 1 32,12 Z" />
</vector>
