// Fills by the colour names of artwork.js. A far limb uses the name with the suffix `Far`.
export const PALETTES = {
light: {
skin:'#DDA07C',skinFar:'#B87A58',top:'#6D35F2',sleeve:'#8455FA',sleeveFar:'#4718B8',leggings:'#35305F',leggingsFar:'#1B1838',shoe:'#FFFFFF',shoeFar:'#C9C6DD',sole:'#2B86F5',soleFar:'#1A5FB8',hair:'#241B36',mat:'#B9A4F7',matEdge:'#9B7FF0',equipment:'#1F7AEE',equipmentFar:'#1659B4',ear:'#C98B68',furniture:'#A9A3C7',furnitureShade:'#8D86B0',shadow:'rgba(27, 16, 64, 0.13)',},
dark: {
skin:'#E3A985',skinFar:'#B37A5A',top:'#9B74FF',sleeve:'#B193FF',sleeveFar:'#6A42D6',leggings:'#7377B0',leggingsFar:'#4C4F82',shoe:'#FFFFFF',shoeFar:'#B4B2CC',sole:'#5FB4FF',soleFar:'#3A80C4',hair:'#6A4638',mat:'#4A3A8A',matEdge:'#372A6C',equipment:'#5FB4FF',equipmentFar:'#3A80C4',ear:'#C98F6D',furniture:'#6B6785',furnitureShade:'#524E69',shadow:'rgba(27, 16, 64, 0.13)',},
hero: {
skin:'#F0B692',skinFar:'#CE8F6B',top:'#FFFFFF',sleeve:'#E9E1FF',sleeveFar:'#BFAEF2',leggings:'#1E1548',leggingsFar:'#0F0A2B',shoe:'#FFFFFF',shoeFar:'#C9BDF2',sole:'#6FC0FF',soleFar:'#4A92D6',hair:'#1B1240',mat:'#B39BFF',matEdge:'#9070F7',equipment:'#7CC7FF',equipmentFar:'#4A92D6',ear:'#DDA17D',furniture:'#CDBDFF',furnitureShade:'#A78FF5',shadow:'rgba(27, 16, 64, 0.13)',},
};
