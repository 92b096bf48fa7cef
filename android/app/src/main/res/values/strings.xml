<resources>
    <string name="app_name">Widepath</string>
</resources>
