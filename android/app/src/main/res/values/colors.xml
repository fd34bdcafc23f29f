<resources>
    <color name="window_background">#E9EFEF</color>
    <color name="ic_launcher_background">#0B1C21</color>
</resources>
