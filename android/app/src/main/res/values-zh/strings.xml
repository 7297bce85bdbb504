<resources>
    <string name="app_name">杯记</string>
</resources>
