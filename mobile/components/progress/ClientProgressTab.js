const ClientProgressTab = () => null;

export default ClientProgressTab;
