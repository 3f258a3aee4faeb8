import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import HelpButton from "../../frontend/components/common/HelpButton.js";
import DatePicker from "../../frontend/services/account/DatePicker.js";

jest.useFakeTimers();

const LATE_EVENING = new Date(2026, 2, 28, 23, 45);

function openPicker(props) {
    const onChange = jest.fn();
    render(<DatePicker label="When" onChange={onChange} {...props} />, { wrapper: BottomSheetModalProvider });
    fireEvent.press(screen.getByRole("button", { name: /^When/ }));
    return onChange;
}

afterEach(() => jest.restoreAllMocks());

test("on iOS the wheels' local day is taken at Done", async () => {
    const onChange = openPicker({ mode: "date", value: "2026-01-05" });
    await act(() => jest.advanceTimersByTimeAsync(500));
    const wheels = screen.UNSAFE_getByType(DateTimePicker);
    expect(wheels.props.value).toEqual(new Date(2026, 0, 5));

    act(() => wheels.props.onValueChange({}, LATE_EVENING));
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText("Done"));
    expect(onChange).toHaveBeenCalledWith("2026-03-28");
});

test("on Android an empty picker opens its dialog within the limits", () => {
    jest.replaceProperty(Platform, "OS", "android");
    const open = jest
        .spyOn(DateTimePickerAndroid, "open")
        .mockImplementation(({ value, onValueChange }) => onValueChange({}, value));

    const onChange = openPicker({ mode: "date", value: null, max: "2001-02-03" });
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ mode: "date", maximumDate: new Date(2001, 1, 3) }));
    expect(onChange).toHaveBeenCalledWith("2001-02-03");
});

test("a term that the glossary lacks fails loudly", () => {
    expect(() => render(<HelpButton term="unheardOf" />)).toThrow('The glossary has no term "unheardOf".');
});
