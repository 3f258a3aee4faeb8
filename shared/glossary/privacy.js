export default {
    privacyZone: {
        title: "Privacy zones",
        text: "Others never see the part of a track inside a zone, nor that stretch in your charts and splits. Tercet hides a larger circle around a secret point nearby, so your zone is not in the middle of the gap. Others can still tell the neighbourhood and the roads that you take into it, and an activity's totals and laps still reveal how long the hidden stretch is. To hide more, hide the map or make the activity private.",
    },
    zoneRadius: {
        title: "Radius",
        text: "Everything within this distance of the centre is hidden, and some more beyond it. Choose a large radius where there are few houses.",
    },
};
