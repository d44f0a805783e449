<resources>
    <color name="gold">#FFCC00</color>
    <color name="accent_text">#7A5F00</color>
    <color name="background">#FFFFFF</color>
</resources>
