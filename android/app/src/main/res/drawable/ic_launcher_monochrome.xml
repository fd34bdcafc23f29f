<!-- The foreground in one colour, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.7" android:scaleY="0.7">
        <group android:translateX="244" android:translateY="752">
            <!-- Everything except the centre of the ring. -->
            <clip-path android:pathData="M-244,-752 H780 V272 H-244 Z M-33,0 A33,33 0 0 0 33,0 A33,33 0 0 0 -33,0 Z" />
            <group android:rotation="-66">
                <path
                    android:fillAlpha="0.5"
                    android:fillColor="#FFFFFF"
                    android:pathData="M0,0 C120,-16 240,-54 330,-54 C386,-54 420,-30 420,0 S386,54 330,54 C240,54 120,16 0,0 Z" />
            </group>
            <group android:rotation="-41">
                <path
                    android:fillAlpha="0.7"
                    android:fillColor="#FFFFFF"
                    android:pathData="M0,0 C150,-24 300,-82 416,-82 C492,-82 540,-46 540,0 S492,82 416,82 C300,82 150,24 0,0 Z" />
            </group>
            <group android:rotation="-11">
                <path
                    android:fillColor="#FFFFFF"
                    android:pathData="M0,0 C170,-30 340,-106 470,-106 C560,-106 620,-60 620,0 S560,106 470,106 C340,106 170,30 0,0 Z" />
            </group>
            <path
                android:pathData="M0,0 V-524"
                android:strokeColor="#FFFFFF"
                android:strokeLineCap="round"
                android:strokeWidth="46" />
            <path
                android:pathData="M-50,0 A50,50 0 0 1 50,0 A50,50 0 0 1 -50,0 Z"
                android:strokeColor="#FFFFFF"
                android:strokeWidth="34" />
        </group>
    </group>
</vector>
