<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:pathData="M33.8,25a6.2,6.2 0 1,0 12.4,0a6.2,6.2 0 1,0 -12.4,0M40,13v5M37,31L23,67M43,31l14,36M20,48q20,14 40,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5.6" />
    </group>
</vector>
