/** Records each cue in `playedCues`. */
export const createCuePlayer = () => {
    const playedCues = [];
    return {
        playedCues,
        prepare: () => {},
        play: (name, { isMuted }) => {
            playedCues.push({ name, isMuted });
        },
    };
};
