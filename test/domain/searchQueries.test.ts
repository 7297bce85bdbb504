import { searchDrinks } from '../../src/domain/search';
import { buildSearchIndex } from '../../src/domain/searchIndex';

// Model-written queries, in the ways that people type them.
const QUERIES = [
  ['生椰拿铁', 'luckin-coconut-latte'],
  ['shengye', 'luckin-coconut-latte'],
  ['synt', 'luckin-coconut-latte'],
  ['瑞幸 丝绒', 'luckin-velvet-latte'],
  ['瑞幸美式', 'luckin-americano'],
  ['橙c', 'luckin-orange-c-americano'],
  ['luckin coconut', 'luckin-coconut-latte'],
  ['轻轻茉莉', 'luckin-fresh-brewed-jasmine'],
  ['伯牙绝弦', 'chagee-jasmine-green-milk-tea'],
  ['byjx', 'chagee-jasmine-green-milk-tea'],
  ['霸王 桂馥', 'chagee-osmanthus-oolong-milk-tea'],
  ['chagee jasmine', 'chagee-jasmine-green-milk-tea'],
  ['huatianwulong', 'chagee-white-peach-oolong-milk-tea'],
  ['多肉葡萄', 'heytea-very-grape'],
  ['duorou', 'heytea-very-grape'],
  ['heytea grape', 'heytea-very-grape'],
  ['喜茶 芒芒', 'heytea-mango-pomelo-sago'],
  ['烤黑糖波波', 'heytea-brown-sugar-bobo-milk-tea'],
  ['雪王 柠檬水', 'mixue-lemonade'],
  ['mixue lemonade', 'mixue-lemonade'],
  ['棒打鲜橙', 'mixue-fresh-orange-crush'],
  ['蜜雪 珍珠', 'mixue-pearl-milk-tea'],
  ['蜜桃四季春', 'mixue-peach-oolong'],
  ['幽兰拿铁', 'sexy-tea-orchid-latte'],
  ['茶颜 声声', 'sexy-tea-peach-oolong-milk-tea'],
  ['霸气橙子', 'nayuki-orange-fruit-tea'],
  ['naixue 草莓', 'nayuki-cheese-strawberry'],
  ['茶百道 杨枝甘露', 'chapanda-mango-pomelo-sago'],
  ['豆乳玉麒麟', 'chapanda-soy-milk-jade-qilin'],
  ['古茗 葡萄', 'goodme-superb-grape-and-cheese'],
  ['血糯米', 'auntea-jenny-red-rice-milk-tea'],
  ['1点点 波霸', 'a-little-tea-boba-milk-tea'],
  ['一点点四季奶青', 'a-little-tea-four-seasons-milk-tea'],
  ['奶茶三兄弟', 'coco-3-guys-milk-tea'],
  ['ＣｏＣｏ 百香果', 'coco-passion-fruit-bubble-gaga'],
  ['coco bubble tea', 'coco-pearl-milk-tea'],
  ['星巴克 馥芮白', 'starbucks-flat-white'],
  ['flat white', 'luckin-flat-white'],
  ['starbucks caramel macchiato', 'starbucks-caramel-macchiato'],
  ['抹茶星冰乐', 'starbucks-matcha-frappuccino'],
  ['星爸爸 拿铁', 'starbucks-latte'],
  ['ＬＡＴＴＥ', 'unbranded-latte'],
  ['冰美式', 'manner-iced-americano'],
  ['cold brew', 'starbucks-cold-brew'],
  ['manner 燕麦', 'manner-oat-latte'],
  ['库迪 生椰', 'cotti-coconut-latte'],
  ['麦当劳 奶铁', 'mccafe-latte'],
  ['coke', 'unbranded-cola'],
  ['doujiang', 'unbranded-soy-milk'],
];

const index = buildSearchIndex([], []);

test.each(QUERIES)('"%s" has %s in its first five results', (query, expectedId) => {
  expect(searchDrinks(index, query).slice(0, 5)).toContain(expectedId);
});
