<?xml version="1.0" encoding="utf-8"?>
<!-- The database and the photos are both in the "file" domain. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
