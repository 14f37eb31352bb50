import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';

const NutritionScreen = () => (
    <Screen>
        <TopBar title="Nutrition" />
    </Screen>
);

export default NutritionScreen;
