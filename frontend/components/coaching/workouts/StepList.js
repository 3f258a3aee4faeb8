import { View } from "react-native";
import { isBlock } from "../../../../shared/coaching/steps.js";
import AppText from "../../common/AppText.js";
import RepeatFrame from "./RepeatFrame.js";
import StepLine from "./StepLine.js";

export default function StepList({ steps, ...lineProps }) {
    return (
        <View>
            {steps.map((step, index) =>
                isBlock(step) ? (
                    <RepeatFrame
                        key={index}
                        times={step.times}
                        header={<AppText variant="figureSmall" color="accent">{`${step.times} ×`}</AppText>}
                    >
                        <StepList steps={step.steps} {...lineProps} />
                    </RepeatFrame>
                ) : (
                    <StepLine key={index} step={step} {...lineProps} />
                ),
            )}
        </View>
    );
}
