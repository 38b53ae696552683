<resources>
    <color name="background">#FFFFFF</color>
    <color name="brand_blue">#0B62F1</color>
    <color name="brand_emerald">#0B7E58</color>
</resources>
