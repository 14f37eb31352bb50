const ClientPhotosTab = () => null;

export default ClientPhotosTab;
