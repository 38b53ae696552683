/** One skill a line: its name, then its other spellings. */
export const SKILL_TABLE = `AutoCAD|auto cad|اتوکد|اتو کد|اتوکاد
Civil 3D|civil3d|AutoCAD Civil 3D|سیویل تری دی|سیویل
ETABS|ایتبس|ایتبز|اتبس
SAFE|CSI SAFE|سیف
SAP2000|sap 2000|سپ ۲۰۰۰
Tekla Structures|tekla|xsteel|تکلا|تکلا استراکچر
PLAXIS|پلکسیس|پلاکسیس
OpenSees|اپنسیس|اوپنسیس
WaterGEMS|واترجمز|واتر جیمز
HEC-RAS|hecras|هک رس|هک راس
Quantity surveying|quantity takeoff|متره و برآورد|متره
Revit|رویت|ریویت
BIM|بیم|مدل‌سازی اطلاعات ساختمان
3ds Max|3d max|3dmax|3D Studio Max|تری دی مکس|تریدی مکس
V-Ray|vray|وی ری|ویری
SketchUp|اسکچاپ|اسکچ آپ
Lumion|لومیون
Rhino|rhinoceros|راینو
Grasshopper|گرس هاپر|گراس هاپر
ArchiCAD|آرشیکد|آرچیکد
ArcGIS|arc gis|آرک جی آی اس
GIS|جی آی اس|سامانه اطلاعات جغرافیایی
SolidWorks|solid works|solidwork|سالیدورکس|سالیدورکز|سالیدورک|سالید ورک|سالید
CATIA|کتیا|کاتیا
Inventor|اینونتور
Siemens NX|unigraphics|ان ایکس|یونیگرافیکس
ANSYS|انسیس|انسیز
Fluent|ansys fluent|فلوئنت|فلونت
Abaqus|آباکوس|آباکوز
COMSOL|کامسول|کامسل
PowerMill|پاورمیل
CNC|سی ان سی
Carrier HAP|hap|کریر|کریر هپ
HVAC|تهویه مطبوع|اچ وک
CFD|سی اف دی|دینامیک سیالات محاسباتی
PDMS|پی دی ام اس
Piping|پایپینگ
CAESAR II|caesar 2|caesar|سزار
Aspen HYSYS|hysys|هایسیس|اسپن هایسیس
Aspen Plus|اسپن پلاس
NDT|ان دی تی|آزمون غیرمخرب|تست غیرمخرب
HSE|اچ اس ای|بهداشت، ایمنی و محیط زیست
MATLAB|متلب|مت لب
Simulink|سیمولینک
Altium Designer|altium|آلتیوم|آلتیوم دیزاینر
Proteus|پروتئوس|پروتیوس
PSpice|پی اسپایس
EPLAN|e-plan|ایپلن|ای پلن
ETAP|ایتپ|ای تپ
DIgSILENT|powerfactory|دیگسایلنت|دیگ سایلنت
DIALux|دیالوکس|دایالوکس
PLC|پی ال سی
TIA Portal|تیا پورتال|تیا پرتال
WinCC|وین سی سی
SCADA|اسکادا
LabVIEW|لب ویو
CodeVision|codevisionavr|کدویژن
Arduino|آردوینو|آردینو
FPGA|اف پی جی ای
VHDL|وی اچ دی ال
PVsyst|پی وی سیست
Instrumentation|ابزار دقیق
Microsoft Project|MS Project|MSP|ام اس پی|ام اس پروجکت|مایکروسافت پروجکت
Primavera|P6|primavera p6|پریماورا|پریمورا
Minitab|مینی تب
COMFAR|کامفار
GAMS|گمز
SPSS|اس پی اس اس
Power BI|powerbi|پاور بی آی
Visio|ویزیو
Quality control|QC|کنترل کیفیت|کنترل کیفی|کیو سی
Excel|MS Excel|اکسل
Word|MS Word|ورد
PowerPoint|پاورپوینت
ICDL|آی سی دی ال
Photoshop|فتوشاپ|فوتوشاپ
Illustrator|ایلاستریتور|ایلوستریتور
CorelDRAW|corel|کورل|کورل دراو
Python|پایتون|پیتون
Java|جاوا
JavaScript|JS|جاوااسکریپت|جاوا اسکریپت
C++|cpp|سی پلاس پلاس
C#|csharp|c sharp|سی شارپ
.NET|dotnet|دات نت
React|reactjs|react.js|ری‌اکت|ریکت
Node.js|nodejs|نود جی اس
Django|جنگو
SQL Server|mssql|اس کیو ال سرور
Linux|لینوکس
Git|گیت
Docker|داکر
Kubernetes|کوبرنتیز|کوبرنتیس
DevOps|دواپس
Frontend|فرانت‌اند
Backend|بک‌اند
Fullstack|فول‌استک
Android|اندروید
Flutter|فلاتر
Kotlin|کاتلین
TypeScript|تایپ‌اسکریپت
Angular|انگولار
PHP|پی اچ پی
Laravel|لاراول
WordPress|وردپرس
SQL|اس کیو ال
Oracle|اوراکل
Unity|یونیتی
Windows|ویندوز
Cisco|سیسکو
MikroTik|میکروتیک
Microsoft Office|MS Office|آفیس
Figma|فیگما
InDesign|ایندیزاین
After Effects|after effect|افترافکت|افترافکتس
Premiere|پریمیر
Blender|بلندر`;
