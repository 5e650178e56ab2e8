<resources>
    <color name="background">#0C1419</color>
    <color name="primary">#55C7D1</color>
</resources>
