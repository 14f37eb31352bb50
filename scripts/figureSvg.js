/** Returns the `shapes` of a scene as SVG elements, filled from `palette`. */
export const renderShapes = (shapes, palette) =>
    shapes
        .map(
            ({ colorName, path, transform = '' }) =>
                `<path d="${path}" fill="${palette[colorName]}" transform="${transform}"/>`,
        )
        .join('');
