<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M33.8,25a6.2,6.2 0 1,0 12.4,0a6.2,6.2 0 1,0 -12.4,0M40,13v5M37,31L23,67M43,31l14,36M20,48q20,14 40,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.6" />
    </group>
</vector>
