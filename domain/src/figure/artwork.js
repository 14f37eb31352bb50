// Each part is drawn along the x axis from its joint, with the front of the body toward positive y.
// `box` is `[x, y, width, height]` around the part. A shape is `[colour name, SVG path]`.

const drawCircle = (x, y, radius) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

const drawRoundedRect = (x, y, width, height, radius) => {
    const drawCorner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
    const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
    return (
        `M${x + radius} ${y}h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}` +
        `h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}Z`
    );
};

export const BAND_LENGTH = 100;

export const PARTS = {
    upperArm: {
        box: [-7, -7, 43, 14],
        shapes: [
            [
                'skin',
                'M0-5.8C6-5.6 15.6-5.2 19.2-4.9S29-4 31-3.8A3.8 3.8 0 0 1 31 3.8C29 4 22.8 4.4 19.2 4.7S6 5.7 0 5.8Z',
            ],
            ['sleeve', 'M0-6.5C4.5-6.5 9-6.3 13.6-5.9V5.9C9 6.3 4.5 6.5 0 6.5A6.5 6.5 0 0 1 0-6.5Z'],
        ],
    },
    forearm: {
        box: [-5, -5, 34, 10],
        shapes: [
            [
                'skin',
                'M0-3.8C1.2-3.9 4.3-4.4 7.3-4.3S15.1-3.3 18.2-3 24.7-2.6 26-2.5A2.5 2.5 0 0 1 26 2.5C24.7 2.6 21.3 2.6 18.2 2.9S10.3 4 7.3 4.1 1.2 3.9 0 3.8A3.8 3.8 0 0 1 0-3.8Z',
            ],
        ],
    },
    hand: {
        box: [-3, -4, 19, 8],
        shapes: [
            [
                'skin',
                'M0-2.5C.9-2.6 3-3.3 5.2-3.2S11.7-2 13-1.7A1.7 1.7 0 0 1 13 1.7C11.7 1.9 7.4 2.7 5.2 2.8S.9 2.6 0 2.5A2.5 2.5 0 0 1 0-2.5Z',
            ],
        ],
    },
    fist: {
        box: [-3, -4, 13, 8],
        shapes: [
            [
                'skin',
                'M0-2.5C.6-2.7 2.6-3.4 3.6-3.6H6A3.6 3.6 0 0 1 6 3.6H3.6C2.6 3.3.6 2.7 0 2.5A2.5 2.5 0 0 1 0-2.5Z',
            ],
        ],
    },
    thigh: {
        box: [-11, -11, 61, 22],
        shapes: [
            [
                'leggings',
                'M0-10C2.2-10 8-10.2 12.9-9.8S24.2-8.5 29.2-7.8 40.7-6 43-5.7A5.7 5.7 0 0 1 43 5.7C40.7 5.9 34.3 6.3 29.2 6.8S17.8 8.5 12.9 9 2.2 9.8 0 10A10 10 0 0 1 0-10Z',
            ],
        ],
    },
    shin: {
        box: [-7, -7, 53, 15],
        shapes: [
            ['skin', 'M32-3.4L42-3.1A3.1 3.1 0 0 1 42 3.1L32 3.9Z'],
            [
                'leggings',
                'M0-5.8C2.1-5.7 8.4-5.3 12.6-5S21.7-4.2 25.2-4 32.2-3.7 33.6-3.6V3.9C32.2 4.1 28.7 4.6 25.2 5.1S16.8 7.1 12.6 7.2 2.1 6 0 5.8A5.8 5.8 0 0 1 0-5.8Z',
            ],
        ],
    },
    foot: {
        box: [-7, -4, 23, 12],
        shapes: [
            ['shoe', 'M-4.6-2Q-1 .4 3.4-3.2C6-1.6 9.5-.4 13 .2Q15.5 2.5 13 5.5H-6C-6.6 3-5.8 0-4.6-2Z'],
            ['sole', 'M-6.2 4.7L13 5.3V7.5H-4Q-6.6 7.5-6.2 4.7Z'],
        ],
    },
    toe: {
        box: [-4, -5, 13, 9],
        shapes: [
            ['sole', 'M-3.5 0A3.5 3.5 0 0 1 3.5 0V1.3H8.4Q8.6 3.5 6 3.5H0A3.5 3.5 0 0 1-3.5 0Z'],
            ['shoe', 'M-1-3.9C3-3 8-2 8.4 1.4H-1Z'],
        ],
    },
    lumbar: {
        box: [-12, -13, 45, 24],
        shapes: [
            ['leggings', 'M15-9.2C9-10 5-12.4-1-12.2-8-12-11.5-6-11 0-10.5 6-6 9.8 0 9.8L15 9.4Z'],
            ['top', 'M11-10.2C13-9.9 19-8.7 23-8.6A9.05 9.05 0 0 1 23 9.5C19 9.4 13 10.1 11 10.2Z'],
        ],
    },
    chest: {
        box: [-1, -11, 36, 24],
        shapes: [
            [
                'top',
                'M0 9.5C4.2 9.9 9.5 12.1 13.2 12.4S19.4 12 22.2 11 28.4 7.8 30.1 6.6 32.1 4.1 32.5 3.6L33.9-4.8C33.2-5.3 31.9-7 29.9-7.8S24.7-9.5 21.8-9.8 16.5-9.8 12.8-9.6 4.1-8.5 0-8.6Z',
            ],
        ],
    },
    neck: {
        box: [-6, -6, 24, 12],
        shapes: [
            [
                'skin',
                'M0-5.4C1.1-5.2 4.3-4.5 6.5-4.3H13A4.3 4.3 0 0 1 13 4.3H6.5C4.3 4.5 1.1 5.2 0 5.4A5.4 5.4 0 0 1 0-5.4Z',
            ],
        ],
    },
    // The head and the kettlebell are drawn upright.
    head: {
        box: [-11, -25, 24, 31],
        shapes: [
            [
                'skin',
                'M-8-8C-8-20 10-20 10.2-8.5L10.3-6.6 12-3Q12.2-2.2 10.4-1.7C10.4 1.5 10 4.4 7.2 4.6 3 4.6-2 1.5-4.5-1Z',
            ],
            [
                'hair',
                'M10.2-11.5C9-20.5-9.8-21.5-10-8.5-10-4.5-7.5-1.5-4.6-.4-3.6-2.5-3.2-5-2.4-7.2Q-.5-8.6 1.6-6.4C2.4-10 6-12.2 10.2-11.5Z',
            ],
            ['hair', drawCircle(-5.2, -19.4, 4.5)],
            ['ear', 'M-2.2-5.2a1.6 2.3 0 1 0 3.2 0a1.6 2.3 0 1 0-3.2 0Z'],
        ],
    },
    kettlebell: {
        box: [-11, -4, 22, 29],
        shapes: [
            ['equipment', 'M-6.4 11.3C-11-6.9 11-6.9 6.4 11.3L3.6 10.7C7-3.1-7-3.1-3.6 10.7Z'],
            ['equipment', 'M-5.5 24A9.5 9.5 0 1 1 5.5 24Z'],
        ],
    },
    dumbbell: {
        box: [-6, -14, 12, 28],
        shapes: [
            [
                'equipment',
                drawRoundedRect(-1.5, -8, 3, 16, 0.5) +
                    drawRoundedRect(-5, -13, 10, 6.5, 2) +
                    drawRoundedRect(-5, 6.5, 10, 6.5, 2),
            ],
        ],
    },
    dumbbellEnd: {
        box: [-9, -9, 18, 18],
        shapes: [
            ['equipment', 'M-8 0L-4-7H4L8 0 4 7H-4Z'],
            ['shoe', drawCircle(0, 0, 2)],
        ],
    },
    band: {
        box: [0, -2, BAND_LENGTH, 4],
        shapes: [['equipment', `M0-1.1H${BAND_LENGTH}V1.1H0Z`]],
    },
};

// Furniture faces right, with its front at x = 0.
export const FURNITURE = {
    chair: {
        box: [-44, -82, 44, 82],
        shapes: [
            ['furnitureShade', drawRoundedRect(-7, -39, 4, 39, 1.5) + drawRoundedRect(-42, -19, 38, 2.5, 1)],
            ['furnitureShade', drawRoundedRect(-43, -80, 4, 80, 1.5)],
            ['furniture', drawRoundedRect(-44, -42, 44, 5, 2.5) + drawRoundedRect(-44, -82, 6, 24, 3)],
        ],
    },
    wall: {
        box: [-7, -178, 7, 178],
        shapes: [['furniture', drawRoundedRect(-7, -178, 7, 179, 2)]],
    },
};

export const MAT_DEPTH = 7;

/** The shapes of a mat from `left` to `right`, with the figure's shadow over its middle. */
export const drawMat = (left, right) => {
    const shadowRadius = (right - left) * 0.3;
    return [
        ['mat', `M${left + 10} -6H${right - 10}L${right} 4.5H${left}Z`],
        ['matEdge', drawRoundedRect(left, MAT_DEPTH - 3.4, right - left, 3, 1.5)],
        [
            'shadow',
            `M${(left + right) / 2 - shadowRadius} 0a${shadowRadius} 2.2 0 1 0 ${2 * shadowRadius} 0a${shadowRadius} 2.2 0 1 0 ${-2 * shadowRadius} 0Z`,
        ],
    ];
};
