const MARK_TONES = ['primary', 'accent', 'success', 'warning', 'danger'];

const listInitials = title => (title.match(/[^\s&+\-–/]+/g) ?? ['?']).map(word => [...word][0].toUpperCase());

/** Candidates from shortest to most specific: "Squat & Press 2" gives S, S2, SP and SP2. */
const listLabels = title => {
    const initials = listInitials(title);
    const suffix = initials.length > 1 ? initials.at(-1) : '';
    return [initials[0], initials[0] + suffix, initials.slice(0, 2).join(''), initials.slice(0, 3).join('')];
};

/** Gives each of `workouts` a short label that no earlier one has, and a tone, for the cells of the grid. */
export const assignMarks = workouts => {
    const usedLabels = new Set();
    return workouts.map((workout, index) => {
        const labels = listLabels(workout.title);
        const label = labels.find(candidate => !usedLabels.has(candidate)) ?? `${labels[0]}${index + 1}`;
        usedLabels.add(label);
        return { ...workout, label, tone: MARK_TONES[index % MARK_TONES.length] };
    });
};
