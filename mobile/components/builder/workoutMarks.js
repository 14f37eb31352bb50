const MARK_TONES = ['primary', 'accent', 'success', 'warning'];

/** Splits "Squat & Press 2" into its series, "Squat & Press", and its number. */
const parseTitle = title => {
    const [, series, number = ''] = /^(.*?)(?: (\d{1,2}))?$/s.exec(title);
    return { series, number };
};

const listInitials = text => (text.match(/[^\s&+\-–/]+/g) ?? ['?']).map(word => [...word][0].toUpperCase());

/**
 * Gives each of `workouts` a short label that no earlier one has, and a tone, for the cells of the grid.
 * The workouts of a numbered series share a tone.
 */
export const assignMarks = workouts => {
    const seriesNames = [...new Set(workouts.map(workout => parseTitle(workout.title).series))];
    const usedLabels = new Set();
    return workouts.map((workout, index) => {
        const { series, number } = parseTitle(workout.title);
        const [firstInitial, secondInitial = ''] = listInitials(series);
        const candidates = [firstInitial + number, firstInitial + secondInitial + number];
        const label = candidates.find(text => !usedLabels.has(text)) ?? `${firstInitial}·${index + 1}`;
        usedLabels.add(label);
        return { ...workout, label, tone: MARK_TONES[seriesNames.indexOf(series) % MARK_TONES.length] };
    });
};
