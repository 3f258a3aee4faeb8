import TextField from "../../forms/TextField.js";

export default function DescriptionFields({ control }) {
    return (
        <>
            <TextField control={control} name="name" label="Name" />
            <TextField control={control} name="description" label="Description (optional)" multiline />
        </>
    );
}
