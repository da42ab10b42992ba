<!-- allowBackup="false" keeps everything out of the cloud, but Android 12 and later still
     copy an app straight to a new phone. Memos may go. Secure storage may not, because
     the key that opens it stays behind. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
