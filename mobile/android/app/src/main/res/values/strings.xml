<resources>
    <string name="app_name">پرگار</string>
</resources>
