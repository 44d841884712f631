export { NewHabitScreen as default } from "@/screens/habits/HabitForm";
