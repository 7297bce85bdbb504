import type { Column } from '../types';
import { listKeywords, normalizeKeyword } from './vocabulary';

/** Price titles that mean the sum for a row, where the others mean the price of one cup. */
const ROW_TOTAL_TITLES =
  'paid,amount paid,price paid,cost,spent,spend,total price,total cost,total,amount,' +
  '实付,实付金额,实付款,金额,花费,消费,消费金额,支出,费用,总价,总金额,小计,合计';

/** When several titles of a file mean one column, the earliest in its list here is read. */
const COLUMN_TITLES: Record<Column, string> = {
  date:
    'date,datetime,date/time,date & time,date and time,order date,purchase date,consumed at,' +
    'timestamp,when,day,日期,日期时间,购买日期,消费日期,下单日期,订单日期',
  time: 'time,time of day,order time,时间,下单时间,购买时间,消费时间,交易时间,時間',
  type: 'type,drink type,category,kind,类型,类别,分类,种类,品类,類型',
  brand:
    'brand,brand name,chain,store,store name,shop,shop name,cafe,vendor,merchant,place,where,' +
    '品牌,品牌名称,店铺,店铺名称,店名,商家,店家,奶茶店,门店,店',
  name:
    'drink name,name,drink,drinks,beverage,item,item name,product,product name,' +
    '饮品名称,名称,饮品,饮品名,品名,饮料,饮料名称,商品,商品名称,产品,产品名称,名字,喝了什么,名稱,飲品',
  size: 'size,cup size,杯型,杯量,规格,大小,尺寸,容量',
  sweetness: 'sweetness,sweetness level,sugar level,sugar,甜度,糖度,糖量,糖',
  ice: 'ice,ice level,temperature,temp,冰量,冰度,温度,冷热,冰块,冰',
  milk: 'milk,milk base,milk type,奶底,奶基,奶类,牛奶,奶',
  syrup: 'syrup,syrups,糖浆,风味糖浆',
  addons: 'add-ons,add-on,toppings,topping,extras,小料,加料,配料',
  price: `price,unit price,price per cup,价格,单价,价钱,售价,價格,${ROW_TOTAL_TITLES}`,
  kcal: 'kcal,calories,calorie,cal,cals,energy (kcal),热量,卡路里,千卡,大卡,能量(kcal),能量(千卡),熱量',
  note: 'note,notes,comment,comments,memo,remark,remarks,备注,笔记,评价,说明,備註',
  quantity: 'quantity,qty,cups,count,数量,杯数,份数,數量',
};

const TITLE_MATCHES = new Map(
  Object.entries(COLUMN_TITLES).flatMap(([column, titles]) =>
    listKeywords(titles).map((title, rank) => [title, { column: column as Column, rank }] as const),
  ),
);
const ROW_TOTAL_KEYWORDS = new Set(listKeywords(ROW_TOTAL_TITLES));

/** A unit or translation after the title: `Price (¥)`, `热量/kcal`, `Price $`. */
const TITLE_SUFFIX = /^(.+?)(?:[([/]([^)\]]*)[)\]]?|[¥$€£]|rmb|cny|usd|eur|kcal)$/;
/** The numbers under these units are not in the unit that their column has in the app. */
const UNSUPPORTED_UNITS = new Set(listKeywords('kJ,千焦,cents,分,g,grams,克,ml,毫升,oz'));
const MAX_TITLE_LENGTH = 60;

export type Header = {
  titles: string[];
  indexes: Partial<Record<Column, number>>;
  /** True when the price is for all the cups of a row. */
  hasRowTotals: boolean;
};

function getTitleKeyword(title: string): string {
  const keyword = title.length > MAX_TITLE_LENGTH ? '' : normalizeKeyword(title);
  if (TITLE_MATCHES.has(keyword)) {
    return keyword;
  }
  const [, stem = '', unit = ''] = TITLE_SUFFIX.exec(keyword) ?? [];
  return UNSUPPORTED_UNITS.has(unit) ? '' : stem;
}

/** Reads any row as a header; `indexes` is empty if it has no known title. */
export function parseHeader(cells: string[]): Header {
  const titles = cells.map(cell => cell.trim());
  const keywords = titles.map(getTitleKeyword);
  const indexes: Header['indexes'] = {};
  const ranks = new Map<Column, number>();
  keywords.forEach((keyword, index) => {
    const match = TITLE_MATCHES.get(keyword);
    if (match && match.rank < (ranks.get(match.column) ?? Infinity)) {
      indexes[match.column] = index;
      ranks.set(match.column, match.rank);
    }
  });
  // A sheet with no date column keeps the date under a title such as 时间.
  if (indexes.date === undefined && indexes.time !== undefined) {
    indexes.date = indexes.time;
    delete indexes.time;
  }
  const hasRowTotals = ROW_TOTAL_KEYWORDS.has(keywords[indexes.price ?? -1] ?? '');
  return { titles, indexes, hasRowTotals };
}

export function findMissingColumn({ indexes }: Header): 'date' | 'name' | undefined {
  return (['date', 'name'] as const).find(column => indexes[column] === undefined);
}

export function countKnownColumns({ indexes }: Header): number {
  return Object.keys(indexes).length;
}
