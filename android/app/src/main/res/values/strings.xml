<resources>
    <string name="app_name">Tenring</string>
</resources>
