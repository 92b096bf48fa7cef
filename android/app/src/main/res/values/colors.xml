<resources>
    <color name="brand">#1B4D89</color>
    <color name="primary">#1B4D89</color>
    <color name="window_background">#FAFBFE</color>
</resources>
