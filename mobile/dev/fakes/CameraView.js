import { useImperativeHandle } from 'react';
import { Image } from 'react-native';

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
    <rect width="90" height="120" fill="#F2E6D8"/><rect y="96" width="90" height="24" fill="#DDBE9A"/>
    <rect x="8" y="14" width="20" height="28" rx="1" fill="#CFE3F8" stroke="#FFF" stroke-width="2"/>
    <path d="M22 102H68L74 113H16Z" fill="#8B66F3"/><circle cx="45" cy="25" r="6" fill="#DDA07C"/>
    <g fill="none" stroke-linecap="round">
        <path d="M36 38L32 64M54 38L58 64" stroke="#DDA07C" stroke-width="4.500"/>
        <path d="M41 64L40 104M49 64L50 104" stroke="#35305F" stroke-width="7"/>
    </g>
    <rect x="36.500" y="33" width="17" height="31" rx="5" fill="#6D35F2"/>
</svg>`;

const SCENE_URI = `data:image/svg+xml,${encodeURIComponent(SCENE_SVG)}`;

const captureScene = async () => {
    const image = Object.assign(document.createElement('img'), { src: SCENE_URI });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
};

/** Shows a drawn scene, and captures it. */
const CameraView = ({ ref, style }) => {
    useImperativeHandle(ref, () => ({ capture: captureScene }), []);
    return <Image source={{ uri: SCENE_URI }} resizeMode="contain" style={style} />;
};

export default CameraView;
