export { NewNoteScreen as default } from "@/screens/notes/NoteScreen";
