/** Opens the empty form of a new food from the Nutrition tab. */
export const openFoodForm = async (phone, mealType) => {
    await phone.tap(`Add food to ${mealType}`);
    await phone.tap('Enter a new food');
};

/** `textsByLabel` holds what to type in each field of the form. */
export const enterFood = async (phone, mealType, textsByLabel) => {
    await openFoodForm(phone, mealType);
    for (const [label, text] of Object.entries(textsByLabel)) {
        await phone.getByRole('textbox', label).fill(text);
    }
    await phone.tap('Save');
};

/** Opens the Nutrition tab once the first snapshot has arrived. */
export const openNutrition = async phone => {
    await phone.openTab('Nutrition');
    await phone.getByRole('button', 'Previous day').waitFor();
    return phone;
};
