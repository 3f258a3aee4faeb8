import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { clubForm } from "../../../shared/social/groupForms.js";
import { CLUBS } from "../../components/social/groups/groupViews.js";
import NewGroupForm from "../../components/social/groups/NewGroupForm.js";

export default function NewClub() {
    const form = useForm({
        resolver: zodResolver(clubForm),
        defaultValues: { name: "", description: "", sport: null },
    });
    return <NewGroupForm view={CLUBS} form={form} />;
}
