<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="225" android:startColor="@color/brand_blue" android:endColor="@color/brand_emerald" />
</shape>
