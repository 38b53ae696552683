<resources>
    <color name="background">#0A0A0F</color>
</resources>
