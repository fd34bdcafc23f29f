<resources>
    <color name="window_background">#060D10</color>
</resources>
