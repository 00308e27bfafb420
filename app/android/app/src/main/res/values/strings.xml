<resources>
    <string name="app_name">Santun</string>
</resources>
