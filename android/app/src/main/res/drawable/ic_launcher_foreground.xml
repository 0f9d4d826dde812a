<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="#95461B"
            android:pathData="M24,2 H32 L46,16 V24 A22,22 0 1 1 24,2 Z" />
        <path
            android:fillColor="#E8B04B"
            android:pathData="M32,2 L46,16 H36 A4,4 0 0 1 32,12 Z" />
        <path
            android:fillColor="#F7F0E5"
            android:pathData="M20,24 A4,4 0 0 1 28,24 A4,4 0 0 1 20,24 Z" />
        <path
            android:pathData="M24,13 A11,11 0 1 0 35,24"
            android:strokeColor="#F7F0E5"
            android:strokeLineCap="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
