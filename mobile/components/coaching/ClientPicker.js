const ClientPicker = () => null;

export default ClientPicker;
