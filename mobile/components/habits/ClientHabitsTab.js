const ClientHabitsTab = () => null;

export default ClientHabitsTab;
