<resources>
    <string name="app_name">Cupful</string>
</resources>
