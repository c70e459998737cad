<!-- The penny in one colour: a disc with its eyes and smile cut out. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M7,48 a41,41 0 1 0 82,0 a41,41 0 1 0 -82,0 z M29,39 a6,6 0 1 0 12,0 a6,6 0 1 0 -12,0 z M55,39 a6,6 0 1 0 12,0 a6,6 0 1 0 -12,0 z M29,60 a22,22 0 0 0 38,0 a4,4 0 0 0 -7,-4 a14,14 0 0 1 -24,0 a4,4 0 0 0 -7,4 z" />
</vector>
