<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient android:angle="225" android:startColor="@color/brand_blue" android:endColor="@color/brand_emerald" />
            <corners android:radius="27dp" />
        </shape>
    </item>
    <item android:drawable="@drawable/compass" />
</layer-list>
