<resources>
    <color name="primary">#A8C8FF</color>
    <color name="window_background">#10151C</color>
</resources>
