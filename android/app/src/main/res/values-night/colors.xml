<resources>
    <color name="page">#090909</color>
</resources>
