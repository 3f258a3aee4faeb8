import { useState } from "react";

import useFiguresShown from "../../../hooks/activities/useFiguresShown.js";
import useOwnViews from "../../../hooks/activities/useOwnViews.js";
import useSharedSeries from "../../../hooks/privacy/useSharedSeries.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useUnits from "../../../hooks/session/useUnits.js";
import Band from "../../common/Band.js";
import Banner from "../../common/Banner.js";
import Loaded from "../../common/Loaded.js";
import Skeleton from "../../common/Skeleton.js";
import StatGrid from "../../common/StatGrid.js";
import ActivityMap from "../../privacy/ActivityMap.js";
import { deeperStatsOf } from "../activityStats.js";
import BestEffortsSection from "./BestEffortsSection.js";
import ChartsSection from "./ChartsSection.js";
import LapsSection from "./LapsSection.js";
import PowerCurveSection from "./PowerCurveSection.js";
import SplitsSection from "./SplitsSection.js";
import ZonesSection from "./ZonesSection.js";

function MapAndCharts({ activity, order, series, ...viewProps }) {
    const [marker, setMarker] = useState(null);
    return (
        <>
            <ActivityMap
                activity={activity}
                leg={activity.isMultisport ? order : null}
                marker={marker}
                {...viewProps}
            />
            {series && (
                <ChartsSection key={order} sport={activity.legs[order].sport} series={series} onScrub={setMarker} />
            )}
        </>
    );
}

function MissingViews({ result }) {
    if (result.status === "notReady") return <Banner inset message="Charts and splits are being prepared." />;
    return (
        <Band title="Charts and splits">
            <Loaded result={result} compact skeleton={<Skeleton rows={1} blockHeight={140} />} />
        </Band>
    );
}

/**
 * The map and every analysis of one leg; a section without data is left out. Only the owner gets the uncut samples
 * and the zones, and not while looking `asOthers`. `children` follow the map and its chart.
 */
export default function LegAnalysis({ activity, order, asOthers, onChangeView, children }) {
    const leg = useFiguresShown(activity, asOthers).data.legs[order];
    const seesAll = useAthlete().id === activity.ownerId && !asOthers;
    const own = useOwnViews(activity.hasSamples && seesAll ? activity : null);
    const shared = useSharedSeries(activity.hasSamples && !seesAll ? activity : null);
    const views = seesAll ? own : shared;
    const view = views.data?.legs[order];
    const deeperStats = deeperStatsOf(leg, useUnits());
    const zoneSec = views.data?.own?.legs[order].zoneSec;

    return (
        <>
            <MapAndCharts
                activity={activity}
                order={order}
                series={view?.series}
                asOthers={asOthers}
                onChangeView={onChangeView}
            />
            {activity.hasSamples && views.status !== "ready" && <MissingViews result={views} />}
            {children}
            {deeperStats.length > 0 && (
                <Band title="Analysis">
                    <StatGrid stats={deeperStats} />
                </Band>
            )}
            {view?.splits && <SplitsSection sport={leg.sport} splits={view.splits} />}
            <LapsSection key={order} activity={activity} order={order} canRetag={seesAll} />
            {zoneSec && <ZonesSection zoneSec={zoneSec} limits={views.data.own.limits} movingSec={leg.movingSec} />}
            <PowerCurveSection powerW={leg.best.powerW} />
            <BestEffortsSection sport={leg.sport} fastestSec={leg.best.fastestSec} />
        </>
    );
}
