<resources>
    <color name="accent">#23742B</color>
    <color name="bootsplash_background">#000000</color>
</resources>
