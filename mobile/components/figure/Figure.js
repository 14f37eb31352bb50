const Figure = () => null;

export default Figure;
