const ClientNutritionTab = () => null;

export default ClientNutritionTab;
