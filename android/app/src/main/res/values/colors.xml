<resources>
    <color name="background">#F3F5F7</color>
    <color name="icon_background">#0B6B75</color>
    <color name="primary">#0B6B75</color>
</resources>
