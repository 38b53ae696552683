<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M33.8,25a6.2,6.2 0 1,0 12.4,0a6.2,6.2 0 1,0 -12.4,0M40,13v5M37,31L23,67M43,31l14,36M20,48q20,14 40,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.6" />
    </group>
</vector>
